import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../hooks/use-action';
import { useShareFile } from '../../hooks/use-share-file';
import { spacing } from '../../theme';
import { ActionFooter } from '../layout/ActionFooter';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ProgressBar } from '../ui/ProgressBar';

/** Has the server build the pack, then shares or opens it. A pack is reused until `extraBoxes` changes. */
export function LenderPackFooter({
  report,
  extraBoxes,
  disabledReason,
  panelWidth,
}) {
  const navigation = useNavigation();
  const createLenderPack = useAction('createLenderPack');
  const shareFile = useShareFile();
  const [destination, setDestination] = useState(null);
  const [sharedBoxes, setSharedBoxes] = useState(null);
  const { applicantId } = report;
  const isPackCurrent =
    createLenderPack.isSuccess &&
    createLenderPack.variables.extraBoxes === extraBoxes;
  const isPending = createLenderPack.isPending || shareFile.isPending;

  function deliverPack(newDestination) {
    function openPack({ fileKey, fileName }) {
      const file = { applicantId, fileKey, fileName };
      if (newDestination === 'share')
        shareFile.mutate(file, { onSuccess: () => setSharedBoxes(extraBoxes) });
      else
        navigation.navigate('PdfViewer', {
          ...file,
          title: 'Lender pack',
          isShareable: true,
        });
    }

    setDestination(newDestination);
    // A pack expires on the server, so a failed download builds a new one.
    if (isPackCurrent && !shareFile.isError) openPack(createLenderPack.data);
    else
      createLenderPack.mutate(
        { applicantId, reportId: report.id, extraBoxes },
        { onSuccess: openPack },
      );
  }

  return (
    <ActionFooter panelWidth={panelWidth}>
      {!isPending && (
        <ErrorBanner error={createLenderPack.error ?? shareFile.error} />
      )}
      {shareFile.isPending && (
        <ProgressBar label="Download progress" progress={shareFile.progress} />
      )}
      <View style={styles.buttons}>
        {!disabledReason && (
          <Button
            label="Open"
            accessibilityLabel="Open lender pack"
            variant="outline"
            loading={isPending && destination === 'viewer'}
            disabled={isPending && destination !== 'viewer'}
            onPress={() => deliverPack('viewer')}
          />
        )}
        <Button
          label="Share pack"
          icon={disabledReason ? Lock : Share}
          loading={isPending && destination === 'share'}
          disabled={isPending && destination !== 'share'}
          disabledReason={disabledReason}
          onPress={() => deliverPack('share')}
          style={styles.shareButton}
        />
      </View>
      <UnsavedChangesGuard
        hasUnsavedChanges={extraBoxes.length > 0 && sharedBoxes !== extraBoxes}
        message="The boxes you added aren’t kept. A pack that you share later won’t have them."
      />
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm },
  shareButton: { flex: 1 },
});
