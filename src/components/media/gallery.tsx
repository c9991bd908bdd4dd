import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useLocalizer } from '@/ui/i18n/localizer';
import { Icon } from '@/ui/primitives/icon';
import { Row } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

import { type GalleryItem, GalleryViewer } from './gallery-viewer';
import { LocalThumbnail, Thumbnail } from './thumbnail';

const DEFAULT_TILE_SIZE = 72;

function TileContent({ item }: { item: GalleryItem }): ReactElement {
  const { formatQuantity } = useLocalizer();
  const styles = useStyles();
  const { kind, source, durationSeconds } = item;

  return (
    <>
      <Icon name={kind === 'video' ? 'video-outline' : 'image-outline'} color="textMuted" />
      {source.origin === 'server' && <Thumbnail fileKey={source.file.file_key} />}
      {source.origin !== 'server' && kind === 'image' && <LocalThumbnail source={source} />}
      {durationSeconds !== null && (
        <Row gap={0} style={styles.duration}>
          <Icon name="play" size={14} color="onHero" />
          <Text variant="badge" color="onHero" maxFontSizeMultiplier={1}>
            {formatQuantity(durationSeconds, 's')}
          </Text>
        </Row>
      )}
    </>
  );
}

type GalleryProps<Item> = {
  items: Item[];
  tileSize?: number;
  /** Draws over a tile, such as its upload progress or a button that removes it. */
  renderOverlay?: (item: Item, label: string) => ReactNode;
};

/** Thumbnails of photos and videos that open full screen. */
export function Gallery<Item extends GalleryItem>({
  items,
  tileSize = DEFAULT_TILE_SIZE,
  renderOverlay,
}: GalleryProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [openId, setOpenId] = useState<string | null>(null);

  if (items.length === 0) return null;

  return (
    <Row gap={6} wrap>
      {items.map((item, index) => {
        const label = `${t(`media.kinds.${item.kind}`)} ${index + 1}`;

        return (
          <View key={item.id} style={{ width: tileSize, height: tileSize }}>
            <Touchable aria-label={label} onPress={() => setOpenId(item.id)} style={styles.tile}>
              <TileContent item={item} />
            </Touchable>
            {renderOverlay?.(item, label)}
          </View>
        );
      })}
      <GalleryViewer items={items} openId={openId} onClose={() => setOpenId(null)} />
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: colors.border,
  },
  duration: {
    position: 'absolute',
    left: 5,
    bottom: 5,
    paddingLeft: 3,
    paddingRight: 7,
    borderRadius: radii.round,
    backgroundColor: colors.hero,
  },
}));
