import { captureRef } from 'react-native-view-shot';
import { showToast } from '../../hooks/feedback.js';

const download = (fileName, href) =>
  Object.assign(document.createElement('a'), { download: fileName, href }).click();

/** The share sheet in a browser: files download, and text is shown. */
export const share = {
  text: async (message) => showToast(`A phone shares: ${message}`),
  csv: async (fileName, text) =>
    download(`${fileName}.csv`, URL.createObjectURL(new Blob([text], { type: 'text/csv' }))),
  picture: async (fileName, view) =>
    download(`${fileName}.png`, await captureRef(view, { format: 'png', result: 'data-uri' })),
};
