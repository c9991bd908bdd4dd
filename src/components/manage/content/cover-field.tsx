import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CONTENT_COVERS } from '@/components/knowledge/content-covers';
import { type ContentFields, type ContentValues, COVER_NAMES } from '@/core/manage/content-form';
import { Field } from '@/ui/forms/field';
import { IllustrationTile } from '@/ui/illustrations/illustration';
import { Row } from '@/ui/primitives/stack';
import { Touchable } from '@/ui/primitives/touchable';
import { createStyles } from '@/ui/theme/theme';
import { radii } from '@/ui/theme/tokens';

export function CoverField({
  control,
}: {
  control: Control<ContentValues, unknown, ContentFields>;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { field } = useController({ control, name: 'cover' });

  return (
    <Field label={t('manage.content.cover')}>
      <Row role="radiogroup" aria-label={t('manage.content.cover')} gap={4} wrap>
        {COVER_NAMES.map((cover) => (
          <Touchable
            key={cover}
            role="radio"
            aria-label={t(`manage.content.covers.${cover}`)}
            aria-checked={cover === field.value}
            onPress={() => field.onChange(cover)}
            style={[styles.cover, cover === field.value && styles.selectedCover]}
          >
            <IllustrationTile {...CONTENT_COVERS[cover]} />
          </Touchable>
        ))}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  cover: {
    padding: 2,
    borderWidth: 2,
    borderColor: colors.background,
    borderRadius: radii.input + 4,
  },
  selectedCover: { borderColor: colors.primary },
}));
