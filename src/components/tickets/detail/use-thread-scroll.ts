import { type RefObject, useRef, useState } from 'react';
import { useWindowDimensions, type View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { findLastMessage } from '@/core/tickets/thread';
import type { TicketEvent } from '@/core/tickets/types';
import { spacing } from '@/ui/theme/tokens';

// A bubble's caption and first line, and the padding above the composer.
const MIN_VISIBLE_HEIGHT = 64;

type ThreadScroll = {
  scrollRef: RefObject<KeyboardAwareScrollViewRef | null>;
  contentRef: RefObject<View | null>;
  lastMessageRef: RefObject<View | null>;
  composerRef: RefObject<View | null>;
  isLastMessageOffScreen: boolean;
  handleThreadLayout: () => void;
  scrollToLastMessage: () => void;
};

/** Scrolls to a message that arrives, and detects a last message that starts below the screen. */
export function useThreadScroll(events: readonly TicketEvent[]): ThreadScroll {
  const { height: windowHeight } = useWindowDimensions();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const lastMessageRef = useRef<View>(null);
  const composerRef = useRef<View>(null);
  const [isLastMessageOffScreen, setIsLastMessageOffScreen] = useState(false);

  const lastMessage = findLastMessage(events);
  const initialMessageIdRef = useRef(lastMessage?.id);
  const handledMessageIdRef = useRef<string>(undefined);

  function measureLastMessage(): void {
    lastMessageRef.current?.measureInWindow((_x, messageTop) => {
      function compareWith(visibleBottom: number): void {
        setIsLastMessageOffScreen(messageTop + MIN_VISIBLE_HEIGHT > visibleBottom);
      }

      if (composerRef.current) {
        composerRef.current.measureInWindow((_composerX, composerTop) => compareWith(composerTop));
      } else {
        compareWith(windowHeight);
      }
    });
  }

  // Each message is handled once, so the content above it does not shift while the user scrolls.
  function handleThreadLayout(): void {
    if (!lastMessage || lastMessage.id === handledMessageIdRef.current) return;
    handledMessageIdRef.current = lastMessage.id;

    // The note of a status change leaves the hero, which shows that change, on screen.
    if (lastMessage.kind === 'message' && lastMessage.id !== initialMessageIdRef.current) {
      scrollRef.current?.scrollToEnd();
    } else {
      measureLastMessage();
    }
  }

  function scrollToLastMessage(): void {
    if (!contentRef.current) return;

    lastMessageRef.current?.measureLayout(contentRef.current, (_x, messageTop) =>
      scrollRef.current?.scrollTo({ y: messageTop - spacing.gap }),
    );
  }

  return {
    scrollRef,
    contentRef,
    lastMessageRef,
    composerRef,
    isLastMessageOffScreen,
    handleThreadLayout,
    scrollToLastMessage,
  };
}
