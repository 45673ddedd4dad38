import { useNavigation } from '@react-navigation/native';
import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from '../ui/EmptyState';

/** Takes the place of a document that was deleted while a screen showed it. */
export function MissingDocument() {
  const navigation = useNavigation();
  return (
    <EmptyState
      isCentered
      icon={FileX}
      tone="neutral"
      title="This document is gone"
      message="It was deleted, or replaced when its file was analysed again."
      action={{
        label: 'Go back',
        variant: 'secondary',
        onPress: () => navigation.goBack(),
      }}
    />
  );
}
