import Eye from 'lucide-react-native/icons/eye';
import Flag from 'lucide-react-native/icons/flag';
import { isOpen, sortFlags } from '../../../functions/domain/checks';
import { formatCount } from '../../../functions/domain/text';
import { Banner } from '../ui/Banner';

/**
 * Links to the remaining work on `file`: a document to review, else the most severe
 * open flag. It is hidden when every open flag is among `shownFindings`.
 */
export function NextStepNotice({ file, shownFindings, onOpenDocument }) {
  const unverifiedDocuments = file.documents.filter(
    ({ status }) => status === 'needsReview',
  );
  if (unverifiedDocuments.length > 0) {
    return (
      <Banner
        tone="warning"
        icon={Eye}
        title={`${formatCount(unverifiedDocuments.length, 'document')} still to review`}
        message="A report counts only verified documents."
        onPress={() => onOpenDocument(unverifiedDocuments[0].id)}
      />
    );
  }

  const openFlags = sortFlags(file.flags.filter(isOpen));
  const shownIds = shownFindings.flatMap(finding => finding.aliasIds);
  if (openFlags.every(flag => shownIds.includes(flag.id))) return null;
  return (
    <Banner
      icon={Flag}
      title={`${formatCount(openFlags.length, 'flag')} still to explain`}
      message="A report lists each flag with your note."
      onPress={() => onOpenDocument(openFlags[0].documentId, openFlags[0].id)}
    />
  );
}
