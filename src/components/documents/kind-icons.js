import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import FileText from 'lucide-react-native/icons/file-text';
import Landmark from 'lucide-react-native/icons/landmark';
import ReceiptText from 'lucide-react-native/icons/receipt-text';

export const KIND_ICONS = {
  payslip: ReceiptText,
  bankStatement: Landmark,
  taxReturn: FileSpreadsheet,
  other: FileText,
};
