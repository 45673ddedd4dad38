import FileArchive from 'lucide-react-native/icons/file-archive';
import Lock from 'lucide-react-native/icons/lock';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserCheck from 'lucide-react-native/icons/user-check';
import Users from 'lucide-react-native/icons/users';
import { InformationPage } from '../../components/settings/InformationPage';

const TOPICS = [
  {
    icon: UserCheck,
    title: 'Consent comes first',
    text: 'You record each client’s consent before anything is uploaded. Withdrawing it stops uploads, analysis and new reports.',
  },
  {
    icon: Lock,
    title: 'Encrypted, in Australia',
    text: 'Documents and reports are stored on Google Cloud in Sydney. Each file is encrypted with its own key.',
  },
  {
    icon: ScanSearch,
    title: 'Read by Attesta’s own engine',
    text: 'The AI processor runs on Attesta’s servers. No document goes to an outside AI service.',
  },
  {
    icon: Users,
    title: 'Who can see a file',
    text: 'You can see and change your own applicants. Your team admin can see them too, but can’t change them.',
  },
  {
    icon: Share,
    title: 'You choose what is shared',
    text: 'A report leaves Attesta only when you share it. A lender pack has the tax file numbers we find removed, and you check it first.',
  },
  {
    icon: Smartphone,
    title: 'On this phone',
    text: 'Lists saved for offline use are encrypted, and client files stay out of backups. Signing out removes them all.',
  },
  {
    icon: FileArchive,
    title: 'Access and deletion',
    text: 'When a client asks, open Edit applicant to export their whole file or to delete it from every device.',
  },
];

export function DataHandlingScreen() {
  return (
    <InformationPage
      title="How client data is handled"
      label="Your clients’ documents"
      headline="Private until you share"
      topics={TOPICS}
    />
  );
}
