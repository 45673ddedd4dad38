import X from 'lucide-react-native/icons/x';
import { useLayoutEffect, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import Toast from 'react-native-toast-message';
import { useCanFitIllustration } from '../../hooks/use-can-fit-illustration';
import { spacing } from '../../theme';
import { Banner } from './Banner';
import { Button } from './Button';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { SheetScrollView } from './SheetScrollView';
import { SheetSurface } from './SheetSurface';
import { Text } from './Text';

/**
 * A modal sheet: an `icon` tile or any `header` element, the title and
 * `message`, scrolling `children`, and a `footer` that stays above the keyboard.
 * It cannot be dismissed while `isSubmitting`, and asks first when it
 * `hasUnsavedChanges`.
 *
 * It is a portal and not a native Modal, so that the app lock covers it and a
 * system picker can open as it closes. A portal receives new props one commit
 * late, which moves a controlled input's caret: use FormTextField, or keep the
 * text in the state of a child.
 */
export function BottomSheet({ visible, ...contentProps }) {
  // The screen's keyboard or a toast would cover the sheet's buttons. This runs
  // before the portal mounts, so an input in the sheet can still take focus.
  useLayoutEffect(() => {
    if (!visible) return;
    Keyboard.dismiss();
    Toast.hide();
  }, [visible]);

  if (!visible) return null;
  return (
    <Portal>
      <SheetContent {...contentProps} />
    </Portal>
  );
}

function SheetContent({
  onClose,
  title,
  message,
  icon,
  tone,
  header,
  footer,
  isSubmitting = false,
  hasUnsavedChanges = false,
  children,
}) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const showsIcon = useCanFitIllustration() && Boolean(icon);

  function requestClose() {
    if (isSubmitting) return;
    if (hasUnsavedChanges) setIsConfirmingDiscard(true);
    else onClose();
  }

  return (
    <SheetSurface label={title} onDismiss={requestClose}>
      <SheetScrollView contentStyle={styles.content}>
        <View style={styles.heading}>
          {showsIcon && (
            <IconTile
              icon={icon}
              tone={tone}
              size="large"
              style={styles.icon}
            />
          )}
          {header && <View style={styles.header}>{header}</View>}
          <Text
            role="heading"
            variant="title"
            numberOfLines={3}
            style={!showsIcon && !header && styles.title}
          >
            {title}
          </Text>
          {message ? (
            <Text
              variant={icon ? 'paragraph' : 'bodySmall'}
              color="textSecondary"
            >
              {message}
            </Text>
          ) : null}
        </View>
        <IconButton
          icon={X}
          label="Close"
          color="textSecondary"
          disabled={isSubmitting}
          onPress={requestClose}
          style={styles.closeButton}
        />
        {children}
      </SheetScrollView>
      <View style={styles.footer}>
        {isConfirmingDiscard ? (
          <DiscardPrompt
            onKeep={() => setIsConfirmingDiscard(false)}
            onDiscard={onClose}
          />
        ) : (
          footer
        )}
      </View>
    </SheetSurface>
  );
}

function DiscardPrompt({ onKeep, onDiscard }) {
  return (
    <>
      <Banner role="alert" tone="warning" title="Discard your changes?" />
      <View style={styles.discardButtons}>
        <Button
          label="Keep editing"
          variant="secondary"
          onPress={onKeep}
          style={styles.discardButton}
        />
        <Button
          label="Discard"
          variant="destructive"
          onPress={onDiscard}
          style={styles.discardButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.lg,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xs,
  },
  heading: { gap: spacing.xs, paddingTop: spacing.sm },
  icon: { marginBottom: spacing.md },
  header: { alignItems: 'flex-start', marginBottom: spacing.xs },
  title: { marginRight: 36 },
  closeButton: { position: 'absolute', top: 0, right: spacing.sm },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.xl,
  },
  discardButtons: { flexDirection: 'row', gap: spacing.sm },
  discardButton: { flex: 1 },
});
