import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { StyleSheet } from 'react-native';
import {
  APPLICANT_TYPE_LABELS,
  getFullName,
} from '../../../functions/domain/applicants';
import { useEditAccess } from '../../hooks/use-edit-access';
import { heights, maxFontScales, spacing } from '../../theme';
import { NoticeBar } from '../layout/NoticeBar';
import { ScreenHeader } from '../layout/ScreenHeader';
import { IconButton } from '../ui/IconButton';
import { PressableScale } from '../ui/PressableScale';
import { Text } from '../ui/Text';

/** The header above an applicant's tabs, with a notice when the file is read-only or has no consent. */
export function ApplicantHeader({ applicant }) {
  const navigation = useNavigation();
  const { isOwner, canEdit, disabledReason } = useEditAccess(applicant);
  const params = { applicantId: applicant.id };

  return (
    <>
      <ScreenHeader
        title={getFullName(applicant)}
        subtitle={[
          APPLICANT_TYPE_LABELS[applicant.type],
          applicant.employerName,
        ]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <>
            <PressableScale
              onPress={() => navigation.navigate('Comparison', params)}
              style={styles.compareButton}
            >
              <Text
                weight="semibold"
                color="primary"
                maxFontSizeMultiplier={maxFontScales.bar}
              >
                Compare
              </Text>
            </PressableScale>
            {isOwner && (
              <IconButton
                icon={Pencil}
                label="Edit applicant"
                disabled={!canEdit}
                accessibilityHint={disabledReason ?? undefined}
                onPress={() => navigation.navigate('ApplicantForm', params)}
                style={styles.editButton}
              />
            )}
          </>
        }
      />
      {!isOwner && (
        <NoticeBar
          icon={Eye}
          color="primary"
          backgroundColor="primarySubtle"
          message={`Read-only · owned by ${applicant.ownerName ?? 'a colleague'}`}
        />
      )}
      {!applicant.consentGiven && (
        <NoticeBar
          icon={ShieldOff}
          color="warning"
          backgroundColor="warningSubtle"
          message="Consent withdrawn · no uploads or new reports"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  compareButton: { minHeight: heights.touchTarget, justifyContent: 'center' },
  editButton: { marginLeft: spacing.sm, marginRight: -spacing.sm },
});
