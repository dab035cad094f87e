import { Image, StyleSheet, View } from 'react-native';
import { buildApiUrl } from '../../api/client';
import CoverArt from '../Brand/CoverArt';

/** The member's banner, over the generated cover that shows when there is none. */
function ProfileBanner({ profile, height }) {
  return (
    <View aria-hidden>
      <CoverArt id={profile.id} pattern="rings" height={height} />
      {profile.bannerUrl && (
        <Image
          source={{ uri: buildApiUrl(profile.bannerUrl) }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

export default ProfileBanner;
