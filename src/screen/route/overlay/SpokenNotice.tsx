import type {ReactNode} from 'react';
import {
  PaperNotice,
  spokenForm,
  type NoticeContent,
} from '../../../component/PaperNotice';
import {useAnnouncement} from '../../../hooks/useAnnouncement';

interface SpokenNoticeProps extends NoticeContent {
  onDismiss?: () => void;
  children?: ReactNode;
}

export function SpokenNotice(props: SpokenNoticeProps) {
  useAnnouncement(spokenForm(props));
  return <PaperNotice testID="trip-warning" {...props} />;
}
