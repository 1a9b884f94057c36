import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {translateMessage, type Message} from '../../../i18n/messages';
import {Banner} from '../../../shared/components/ui/Banner';
import {useAnnouncement} from '../../../shared/hooks/useAnnouncement';

interface RejectionBannerProps {
  cause: Message;
}

export function RejectionBanner({cause}: RejectionBannerProps): ReactElement {
  const {t} = useTranslation();
  const message = translateMessage(t, cause);
  useAnnouncement(message);
  return <Banner icon="alert-circle" tone="danger" message={message} />;
}
