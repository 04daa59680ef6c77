import { Linking, Platform, Share } from 'react-native';
import { Problem } from '#domain/shared/Problem';

const noApp = () => {
  throw new Problem('noApp');
};

const open = (url) => Linking.openURL(url).catch(noApp);

export const otherApps = {
  // A comma makes the dialler pause before an extension.
  call: (phone) => open(`tel:${phone.replace(/,? ?(x|ext\.?) ?/i, ',').replace(/[^\d+,]/g, '')}`),

  mail: (email) => open(`mailto:${email.split('@').map(encodeURIComponent).join('@')}`),

  directions: ({ lat, lng, address }) => {
    const place = encodeURIComponent(lat === null ? address : `${lat},${lng}`);
    return open(Platform.OS === 'ios' ? `maps://?daddr=${place}` : `geo:0,0?q=${place}`);
  },

  shareText: (message) => Share.share({ message }).catch(noApp),

  systemSettings: () => Linking.openSettings(),
};
