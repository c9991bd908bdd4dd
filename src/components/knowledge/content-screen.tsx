import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useContent } from '@/api/content/hooks';
import { isErrorKind } from '@/api/http/api-error';
import { FileViewerScreen } from '@/components/media/file-viewer-screen';
import { MediaVideo } from '@/components/media/media-video';
import { PlaceholderScreen } from '@/components/shared/placeholder-screen';
import { useLocalizer } from '@/ui/i18n/localizer';
import { NavigationHeader } from '@/ui/layout/navigation-header';
import { PageTitle } from '@/ui/layout/page-title';
import { Screen } from '@/ui/layout/screen';
import { radii } from '@/ui/theme/tokens';

import { ArticleBody } from './article-body';
import { CalculatorLink } from './calculator-link';
import { CoverPicture, describeContent } from './content-card';

export function ContentScreen(): ReactElement {
  const { t, formatDate } = useLocalizer();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data: content, isFetching, error, refetch } = useContent(id);

  // A refusal means that staff withdrew the content, so the stored copy is void.
  if (!content || isErrorKind(error, 'refused')) {
    return <PlaceholderScreen isLoading={isFetching} error={error} onRetry={refetch} />;
  }

  const { kind, title, file } = content;
  if (kind === 'guide' && file) return <FileViewerScreen title={title} file={file} />;

  return (
    <Screen header={<NavigationHeader />}>
      {file ? (
        <View style={{ aspectRatio: 16 / 9, overflow: 'hidden', borderRadius: radii.input }}>
          <MediaVideo source={{ origin: 'server', file }} accessibilityLabel={title} />
        </View>
      ) : (
        <CoverPicture content={content} height={170} />
      )}
      <PageTitle
        eyebrow={`${describeContent(t, content)} · ${formatDate(content.published_at)}`}
        title={title}
        subtitle={content.summary}
      />
      {content.body ? <ArticleBody markdown={content.body} /> : null}
      {content.calculator && <CalculatorLink type={content.calculator} />}
    </Screen>
  );
}
