import {Share} from 'react-native';

import {shareSheet} from './shareSheet';

const CONTENT = {title: 'Novice 1', message: 'wheeltrack://import/ABC234'};

const shareSpy = jest.spyOn(Share, 'share');

it('passes the title as the email subject of both platforms', async () => {
  shareSpy.mockResolvedValue({action: Share.sharedAction});

  await shareSheet.shareText(CONTENT);

  expect(shareSpy).toHaveBeenLastCalledWith(CONTENT, {subject: 'Novice 1'});
});

it('resolves when the user dismisses the sheet', async () => {
  shareSpy.mockResolvedValue({action: Share.dismissedAction});

  await expect(shareSheet.shareText(CONTENT)).resolves.toBeUndefined();
});

it('rejects when the sheet cannot open', async () => {
  const error = new Error('Failed to open share dialog');
  shareSpy.mockRejectedValue(error);

  await expect(shareSheet.shareText(CONTENT)).rejects.toBe(error);
});
