import { createContext, createRef, type RefObject } from 'react';
import type { ScrollView, View } from 'react-native';
import { SPACE } from '../../constants/theme';

function topOf(field: View, content: View): Promise<number> {
  return new Promise(resolve =>
    field.measureLayout(content, (_left, top) => resolve(top)),
  );
}

/** Knows which fields of a screen show an error, and can scroll to them. */
export class ScreenScroller {
  readonly invalidFields = new Set<View>();
  readonly content = createRef<View>();
  readonly scrollView: RefObject<ScrollView | null>;

  constructor(scrollView = createRef<ScrollView>()) {
    this.scrollView = scrollView;
  }

  async showFirstInvalidField(): Promise<void> {
    const content = this.content.current;
    if (!content || this.invalidFields.size === 0) return;
    const tops = await Promise.all(
      [...this.invalidFields].map(field => topOf(field, content)),
    );
    this.scrollView.current?.scrollTo({
      y: Math.max(0, Math.min(...tops) - SPACE.xl),
    });
  }
}

export const ScreenScrollerContext = createContext<ScreenScroller | null>(null);
