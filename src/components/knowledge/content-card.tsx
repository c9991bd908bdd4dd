import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContentSummary } from '@/api/content/hooks';
import { Illustration, IllustrationTile } from '@/ui/illustrations/illustration';
import { Card } from '@/ui/primitives/card';
import { Icon } from '@/ui/primitives/icon';
import { ListRow } from '@/ui/primitives/list-row';
import { Column } from '@/ui/primitives/stack';
import { Text } from '@/ui/primitives/text';
import { Tile } from '@/ui/primitives/tile';
import { useColors } from '@/ui/theme/theme';
import { radii, sizes } from '@/ui/theme/tokens';

import { CONTENT_COVERS } from './content-covers';

type ContentProps = { content: ContentSummary };

export function describeContent(t: TFunction, content: ContentSummary): string {
  return t(`knowledge.caption.${content.kind}`, { minutes: content.reading_minutes });
}

function openContent(id: string): void {
  router.navigate(`/content/${id}`);
}

export function ContentCard({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={() => openContent(content.id)}>
      <ListRow
        leading={<IllustrationTile {...CONTENT_COVERS[content.cover]} />}
        title={content.title}
        subtitle={describeContent(t, content)}
      />
    </Card>
  );
}

export function FeaturedContentCard({ content }: ContentProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Card onPress={() => openContent(content.id)}>
      <View>
        <CoverPicture content={content} height={150} />
        {content.kind === 'video' && (
          <View style={{ position: 'absolute', right: 10, bottom: 10 }}>
            <Tile color="primary" size={sizes.touchTarget}>
              <Icon name="play" color="onPrimary" size={26} />
            </Tile>
          </View>
        )}
      </View>
      <Column gap={4}>
        <Text variant="heading">{content.title}</Text>
        {content.summary !== '' && <Text color="textMuted">{content.summary}</Text>}
        <Text variant="captionStrong" color="success">
          {describeContent(t, content)}
        </Text>
      </Column>
    </Card>
  );
}

export function CoverPicture({ content, height }: ContentProps & { height: number }): ReactElement {
  const colors = useColors();
  const { svg, color } = CONTENT_COVERS[content.cover];

  return (
    <View style={{ padding: 6, borderRadius: radii.input, backgroundColor: colors[color] }}>
      <Illustration svg={svg} width="100%" height={height} />
    </View>
  );
}
