import { showToast } from '@pinfolk/app/utils/toast';

/**
 * Desktop Chromium has no share sheet, so a link is copied and a file is downloaded.
 * @type {import('@pinfolk/app/services/device/share').Share}
 */
export const share = {
  async shareLink({ url }) {
    await navigator.clipboard.writeText(url);
    showToast('Link copied', { detail: url, icon: 'link' });
  },

  async shareFile({ fileName, mimeType, content }) {
    const anchor = document.createElement('a');
    anchor.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
    anchor.download = fileName;
    anchor.click();
    URL.revokeObjectURL(anchor.href);
  },
};
