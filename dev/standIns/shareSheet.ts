import type {ShareSheet} from 'services/types';

/** Shows the text in a dialog that closes on a tap. */
export const shareSheet: ShareSheet = {
  async shareText({message}) {
    const dialog = document.createElement('dialog');
    dialog.ariaLabel = 'Share sheet';
    dialog.textContent = message;
    dialog.style.whiteSpace = 'pre-wrap';
    dialog.onclick = () => dialog.remove();
    document.body.append(dialog);
    dialog.showModal();
  },
};
