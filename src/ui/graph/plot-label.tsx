import { Fragment, type ReactElement } from 'react';
import { Path, Text } from 'react-native-svg';

import { getRectCenter } from '@/math/plot/geometry';
import { type Label } from '@/math/plot/label';

import { estimateTextWidth } from '../formula/font-metrics';
import { buildRadicalPath } from '../formula/symbol-paths';
import { FONT_FAMILIES } from '../theme/typography';

// In em.
const BASELINE_BELOW_CENTER = 0.28;
const RADICAL_ASCENT = 0.8;
const RADICAL_HEIGHT = 0.9;

/** Captures the runs that are not upright text: a variable, or a radical with its radicand. */
const SPECIAL_RUN_PATTERN = /([xyθ]|√\d+)/;

interface PlotLabelProps {
  label: Label;
  fontSize: number;
  color: string;
}

/** SVG text in the math font, centered in the label's rectangle, with italic variables and drawn radicals. */
export function PlotLabel({ label: { text, rect }, fontSize, color }: PlotLabelProps): ReactElement[] {
  const center = getRectCenter(rect);
  const left = center.x - (estimateTextWidth(text) * fontSize) / 2;
  const baseline = center.y + BASELINE_BELOW_CENTER * fontSize;
  // SVG drops an ordinary space at the start of a text element.
  const runs = text.replaceAll(' ', '\u00A0').split(SPECIAL_RUN_PATTERN).filter(Boolean);

  return runs.map((run, runIndex) => {
    const x = left + estimateTextWidth(runs.slice(0, runIndex).join('')) * fontSize;
    const isRadical = run.startsWith('√');
    const isVariable = !isRadical && SPECIAL_RUN_PATTERN.test(run);
    return (
      <Fragment key={runIndex}>
        {isRadical && (
          <Path
            d={buildRadicalPath(estimateTextWidth(run), RADICAL_HEIGHT)}
            transform={`translate(${x} ${baseline - RADICAL_ASCENT * fontSize}) scale(${fontSize})`}
            fill={color}
          />
        )}
        <Text
          x={isRadical ? x + estimateTextWidth('√') * fontSize : x}
          y={baseline}
          fontFamily={isVariable ? FONT_FAMILIES.mathItalic : FONT_FAMILIES.math}
          fontSize={fontSize}
          fill={color}
        >
          {isRadical ? run.slice(1) : run}
        </Text>
      </Fragment>
    );
  });
}
