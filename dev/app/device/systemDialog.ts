import './systemUi.css';

interface SystemDialogOptions {
  title: string;
  body: string;
  buttonLabels: string[];
}

/** Stands in for a dialog of the phone's system. Resolves with the pressed button's label. */
export const showSystemDialog = ({
  title,
  body,
  buttonLabels,
}: SystemDialogOptions): Promise<string> => {
  const dialog = document.createElement('dialog');
  dialog.className = 'system-dialog';
  dialog.ariaLabel = title;
  dialog.appendChild(document.createElement('h2')).textContent = title;
  dialog.appendChild(document.createElement('p')).textContent = body;

  const form = dialog.appendChild(document.createElement('form'));
  form.method = 'dialog';
  for (const label of buttonLabels) {
    const button = form.appendChild(document.createElement('button'));
    button.textContent = label;
    button.value = label;
  }

  document.body.appendChild(dialog).showModal();
  return new Promise(resolve => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
};
