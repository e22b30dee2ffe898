import { useWording } from '../contexts/LanguageContext.js';
import { useServices } from '../contexts/ServicesContext.js';
import { isWebUrl } from '../utils/urls.js';
import { showToast, useAction } from './feedback.js';

export function useOpenInBrowser() {
  const { links } = useServices();
  return useAction((url) => isWebUrl(url) && links.openInBrowser(url)).mutate;
}

export function useCopy() {
  const { t } = useWording();
  const { copyText } = useServices();
  return useAction((text) => copyText(text), { onSuccess: () => showToast(t('common.copied')) })
    .mutate;
}
