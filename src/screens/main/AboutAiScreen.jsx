import Calculator from 'lucide-react-native/icons/calculator';
import Eye from 'lucide-react-native/icons/eye';
import Scale from 'lucide-react-native/icons/scale';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { InformationPage } from '../../components/settings/InformationPage';

const TOPICS = [
  {
    icon: ScanSearch,
    title: 'Figures are read automatically',
    text: 'The engine finds the figures on each page and shows you where each came from. It can misread or miss one, most often on a blurred photo.',
  },
  {
    icon: Eye,
    title: 'You check every result',
    text: 'A figure read with less than 70% confidence is marked “Check value”, but an unmarked one can be wrong too. Reports use only the documents you confirm.',
  },
  {
    icon: Calculator,
    title: 'Income follows fixed rules',
    text: 'Totals are arithmetic on the figures, under the lender policy you choose. The Income tab shows each step, and you can change any percentage.',
  },
  {
    icon: ShieldAlert,
    title: 'A flag is a prompt to look',
    text: 'It doesn’t prove a document is false, and having no flags doesn’t prove it is genuine. A check that lacks evidence reads “Not run”.',
  },
  {
    icon: Scale,
    title: 'Not advice, and not a decision',
    text: 'AI output is not financial, legal or credit advice. Attesta makes no lending decisions.',
  },
];

export function AboutAiScreen() {
  return (
    <InformationPage
      title="About AI results"
      label="AI output may be wrong"
      headline="For reference only"
      topics={TOPICS}
    />
  );
}
