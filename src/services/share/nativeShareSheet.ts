import Share from 'react-native-share';
import {toFileUrl} from '../file-system/nativeFileSystem';
import type {ShareSheet} from './ShareSheet';

export const nativeShareSheet: ShareSheet = {
  async shareFiles(paths, mimeType) {
    const urls = paths.map(toFileUrl);
    // On Android `urls` sends ACTION_SEND_MULTIPLE, which fewer apps accept than ACTION_SEND.
    const attachments = urls.length === 1 ? {url: urls[0]} : {urls};
    const {success} = await Share.open({...attachments, type: mimeType, failOnCancel: false});
    return success;
  },
};
