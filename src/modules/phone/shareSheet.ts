import Share from 'react-native-share';
import type { ShareSheet } from '../ShareSheet';

/** Sharing a `content://` URI depends on the library's patch in patches/. */
export const shareSheet: ShareSheet = {
  async shareVideo(uri) {
    await Share.open({ url: uri, type: 'video/mp4', failOnCancel: false });
  },
};
