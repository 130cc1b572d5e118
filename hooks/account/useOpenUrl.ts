import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { getText } from '@/i18n/getText';

/** Opens a web page in the browser, and shows a toast if that fails. */
export function useOpenUrl(): (url: string) => void {
  const { links } = useServices();
  const { showToast } = useToast();

  return (url) => {
    links.openUrl(url).catch(() => showToast({ message: getText('account.help.linkFailed') }));
  };
}
