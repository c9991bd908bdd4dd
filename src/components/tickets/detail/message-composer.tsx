import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, useWindowDimensions } from 'react-native';

import { useSendMessage } from '@/api/tickets/hooks';
import { useRunAction } from '@/components/shared/use-run-action';
import { MAX_TICKET_TEXT_LENGTH } from '@/core/tickets/report';
import { FieldError } from '@/ui/forms/field';
import { LeaveGuard } from '@/ui/forms/leave-guard';
import { IconButton } from '@/ui/primitives/icon-button';
import { Row } from '@/ui/primitives/stack';
import { createStyles, useColors } from '@/ui/theme/theme';
import { fontFamilies, sizes } from '@/ui/theme/tokens';

const MAX_INPUT_HEIGHT = 120;
const LINE_HEIGHT = 22;
// At a larger scale the placeholder wraps inside the one-line field.
const MAX_FONT_SCALE = 1.6;

/** A screen's footer. The message goes through the outbox, so it can be written offline. */
export function MessageComposer({ ticketId }: { ticketId: string }): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const styles = useStyles();
  const sendMessage = useSendMessage(ticketId);
  const runAction = useRunAction();
  const [text, setText] = useState('');
  // A second tap can arrive before the next render.
  const isSendingRef = useRef(false);
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  // A multiline input keeps its grown height on iOS after it is cleared from code.
  const emptyHeight = sizes.touchTarget + LINE_HEIGHT * (fontScale - 1);
  const body = text.trim();
  const isTooLong = body.length > MAX_TICKET_TEXT_LENGTH;

  async function submitMessage(): Promise<void> {
    if (isSendingRef.current) return;

    isSendingRef.current = true;
    await runAction(() => sendMessage(body).then(() => setText('')));
    isSendingRef.current = false;
  }

  return (
    <>
      {isTooLong && (
        <FieldError message={t('validation.tooLong', { max: MAX_TICKET_TEXT_LENGTH })} />
      )}
      <Row gap={10} align="flex-end">
        <TextInput
          aria-label={t('tickets.thread.write')}
          placeholder={t('tickets.thread.write')}
          placeholderTextColor={colors.textMuted}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          multiline
          value={text}
          onChangeText={setText}
          style={[styles.input, text === '' && { height: emptyHeight }]}
        />
        <IconButton
          icon="send"
          variant="primary"
          accessibilityLabel={t('tickets.thread.send')}
          disabled={body === '' || isTooLong}
          onPress={submitMessage}
        />
      </Row>
      <LeaveGuard isEnabled={body !== ''} />
    </>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    maxHeight: MAX_INPUT_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.touchTarget / 2,
    fontFamily: fontFamilies.medium,
    fontSize: 16,
    color: colors.text,
  },
}));
