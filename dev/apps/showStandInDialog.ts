interface StandInDialog<Choice> {
  title: string;
  message: string;
  choices: readonly Choice[];
  /** Closes the dialog without a choice. */
  signal?: AbortSignal;
}

const DIALOG_STYLE = `position:fixed;inset:auto 8px 8px;z-index:1;max-width:420px;max-height:45vh;
margin:auto;padding:12px;overflow:auto;overflow-wrap:anywhere;white-space:pre-wrap;
font:14px system-ui;color:#eee;background:#222;border:2px dashed #999;border-radius:12px`;

/** Draws a phone's system interface over the browser preview, and resolves to the choice made. */
export function showStandInDialog<Choice extends string>({
  title,
  message,
  choices,
  signal,
}: StandInDialog<Choice>): Promise<Choice | null> {
  const dialog = document.createElement('aside');
  dialog.ariaLabel = title;
  dialog.dataset.standIn = '';
  dialog.style.cssText = DIALOG_STYLE;
  dialog.append(
    Object.assign(document.createElement('strong'), { textContent: `Stand-in: ${title}` }),
    Object.assign(document.createElement('p'), { textContent: message }),
  );
  document.body.append(dialog);

  return new Promise<Choice | null>((resolve) => {
    signal?.addEventListener('abort', () => resolve(null));
    for (const choice of choices) {
      const button = Object.assign(document.createElement('button'), { textContent: choice });
      button.style.cssText = 'margin:0 6px 6px 0;padding:8px 12px';
      button.addEventListener('click', () => resolve(choice));
      dialog.append(button);
    }
  }).finally(() => dialog.remove());
}
