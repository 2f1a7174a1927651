import {useAnnouncement} from '../hooks/useAnnouncement';
import {AppText} from './AppText';

interface FieldErrorProps {
  message: string;
}

export function FieldError({message}: FieldErrorProps) {
  useAnnouncement(message);
  return (
    <AppText variant="caption" tone="danger">
      {message}
    </AppText>
  );
}
