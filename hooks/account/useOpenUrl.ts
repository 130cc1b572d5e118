import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { translate } from '@/i18n/translate';

/** Opens a web page in the browser, and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { showToast } = useToast();

  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: translate('account.help.linkFailed') }));
  };
}
