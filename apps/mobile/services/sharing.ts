import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';
import type { Sharing } from './platform';
import { toast } from './toast';

export const sharing: Sharing = {
  openLink: (url) => Linking.openURL(url),
  downloadLink: (url) => Linking.openURL(url),
  shareLink: (url) => Share.share({ message: url }).then(() => 'shared'),
  async share({ name, mime, bytes }) {
    // The share sheet names a file after its path, so it gets a disposable copy.
    const copy = new File(Paths.cache, 'shared', name.replace(/[\\/:*?"<>|#%^[\]]/g, '-'));
    copy.create({ intermediates: true, overwrite: true });
    copy.write(bytes);
    // Not awaited: iOS never settles it when the user picks an app and then backs out.
    shareAsync(copy.uri, { mimeType: mime, dialogTitle: name }).catch(toast.failure);
  },
};
