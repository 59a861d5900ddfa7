import type { ReactElement } from 'react';

import { ARTICLES, TOPICS } from '@/components/articles/articles';
import { CITATIONS } from '@/components/articles/citations';
import { AppText } from '@/components/ui/AppText';
import { LinkTile } from '@/components/ui/LinkTile';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { COLORS } from '@/constants/colors';

import type { ScreenProps } from '../routes';

export default function HowItWorksScreen({ navigation }: ScreenProps<'HowItWorks'>): ReactElement {
  return (
    <Screen>
      <Section title="Topics" isFirst>
        {TOPICS.map((topic) => {
          const { icon, color, title, subtitle } = ARTICLES[topic];
          return (
            <LinkTile
              key={topic}
              icon={icon}
              color={color}
              title={title}
              subtitle={subtitle}
              onPress={() => navigation.navigate('Topic', { topic })}
            />
          );
        })}
      </Section>
      <Section title="Research">
        <LinkTile
          icon="library"
          color={COLORS.worse}
          title="Sources"
          subtitle={`${Object.keys(CITATIONS).length} papers and their limits`}
          onPress={() => navigation.navigate('Sources')}
        />
      </Section>
      <Section>
        <AppText variant="caption" isCentered>
          For general wellness only. Not a medical device.
        </AppText>
      </Section>
    </Screen>
  );
}
