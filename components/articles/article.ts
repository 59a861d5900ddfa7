import type { ComponentType } from 'react';

import type { IconName } from '@/constants/inputs';

import type { CitationId } from './citations';

export interface ArticleSection {
  heading: string;
  paragraphs: string[];
  Illustration?: ComponentType;
}

export interface Article {
  title: string;
  /** The line below the title, in the menu and on the page. */
  subtitle: string;
  icon: IconName;
  color: string;
  sections: ArticleSection[];
  citationIds: CitationId[];
}
