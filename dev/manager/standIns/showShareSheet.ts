import { showStandInDialog } from '../../apps/showStandInDialog';

export async function showShareSheet(message: string): Promise<void> {
  const choice = await showStandInDialog({
    title: 'Share sheet',
    message,
    choices: ['Copy', 'Close'],
  });
  if (choice === 'Copy') await navigator.clipboard.writeText(message);
}
