import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import {
  Image,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors } from '../../config';

const BACKDROP_BLUR_RADII = { thumbnail: 16, hero: 60 };
const FALLBACK_ICON_SIZES = { thumbnail: 28, hero: 64 };

interface ListingImageProps {
  /** The first one that loads is shown. */
  urls: (string | null)[];
  variant: 'thumbnail' | 'hero';
  /** The size of the frame. Its padding insets the picture, but not the backdrop. */
  style: StyleProp<ViewStyle>;
}

/** The whole picture over a blurred, dimmed copy of itself. */
export function ListingImage({ urls, variant, style }: ListingImageProps) {
  // Holds URLs and not a flag, because a recycled row receives another item's.
  const [failedUrls, setFailedUrls] = useState<string[]>([]);
  const url = urls.find(
    candidate => candidate && !failedUrls.includes(candidate),
  );

  function handleError(failedUrl: string) {
    setFailedUrls([
      ...failedUrls.filter(previousUrl => urls.includes(previousUrl)),
      failedUrl,
    ]);
  }

  if (!url) {
    return (
      <View aria-hidden style={[styles.fallback, style]}>
        <ImageIcon
          size={FALLBACK_ICON_SIZES[variant]}
          strokeWidth={1.5}
          color={colors.fieldBorder}
        />
      </View>
    );
  }

  // Without the key, an Image shows its previous picture until the new one has loaded.
  return (
    <View key={url} aria-hidden style={[styles.frame, style]}>
      <Image
        source={{ uri: url }}
        blurRadius={BACKDROP_BLUR_RADII[variant]}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <Image
        testID="listing-image"
        source={{ uri: url }}
        resizeMode="contain"
        accessibilityIgnoresInvertColors
        onError={() => handleError(url)}
        style={styles.picture}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', backgroundColor: colors.background },
  backdrop: { opacity: 0.35, transform: [{ scale: 1.35 }] },
  picture: { flex: 1 },
  fallback: {
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.raised,
  },
});
