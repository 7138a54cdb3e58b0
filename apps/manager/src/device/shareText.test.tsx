import { Share } from 'react-native';
import { shareText } from './shareText';

test('passes the text to the share sheet as its message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });

  await shareText('Hi Rosa\nhttps://example.com/#member=abc');

  expect(share).toHaveBeenCalledWith({ message: 'Hi Rosa\nhttps://example.com/#member=abc' });
});

test('resolves when the user dismisses the share sheet', async () => {
  jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await expect(shareText('Hi Rosa')).resolves.toBeUndefined();
});

test('rejects when the share sheet fails to open', async () => {
  jest.spyOn(Share, 'share').mockRejectedValue(new Error('Failed to open share dialog'));

  await expect(shareText('Hi Rosa')).rejects.toThrow('Failed to open share dialog');
});
