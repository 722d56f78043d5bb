import type { ComponentProps, ReactElement } from 'react';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SegmentedControl } from '../ui/SegmentedControl';
import { Text } from '../ui/Text';

type ChoiceSectionProps<Value extends string> = ComponentProps<typeof SegmentedControl<Value>> & {
  caption: string;
};

/** A section of Settings with one choice, whose `label` is the heading. */
export function ChoiceSection<Value extends string>({
  caption,
  ...controlProps
}: ChoiceSectionProps<Value>): ReactElement {
  return (
    <>
      <SectionHeading title={controlProps.label} />
      <Card>
        <SegmentedControl {...controlProps} />
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      </Card>
    </>
  );
}
