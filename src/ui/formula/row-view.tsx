import { type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import {
  type Box,
  type BoxOf,
  DENOMINATOR_GAP,
  FRACTION_MARGIN,
  FRACTION_OVERHANG,
  RADICAL_SIGN_WIDTH,
  type Row,
} from './boxes';
import { GLYPH_ASCENT, LINE_ASCENT, LINE_HEIGHT, RULE_THICKNESS } from './font-metrics';
import { MathText } from './math-text';
import { buildDelimiterPath, buildRadicalPath } from './symbol-paths';

interface FormulaAppearance {
  /** Points per em, including the system's font scale. */
  fontSize: number;
  color: string;
  highlightColor: string;
}

interface BoxViewProps<BoxType extends Box = Box> {
  box: BoxType;
  /** Distance in points from the top of the row to the top of `box`. */
  top: number;
  appearance: FormulaAppearance;
}

function getBoxColor(box: Box, appearance: FormulaAppearance): string {
  return box.isHighlighted ? appearance.highlightColor : appearance.color;
}

/** The text keeps the font's own line height, so no glyph is clipped or shifted; margins trim it to the box. */
function TextBoxView({ box, top, appearance }: BoxViewProps<BoxOf<'text'>>): ReactElement {
  const fontSize = appearance.fontSize * box.scale;
  // Platforms round the ascender and the descender separately, and drop a line that exceeds the height.
  const height = LINE_HEIGHT * fontSize + 2;
  const topExcess = (LINE_ASCENT - GLYPH_ASCENT) * fontSize;
  const bottomExcess = height - topExcess - (box.ascent + box.descent) * appearance.fontSize;
  return (
    <MathText
      spans={box.spans}
      highlightColor={appearance.highlightColor}
      allowFontScaling={false}
      numberOfLines={1}
      style={{
        fontSize,
        height,
        color: appearance.color,
        marginTop: top - topExcess,
        marginBottom: -bottomExcess,
      }}
    />
  );
}

function FractionView({ box, top, appearance }: BoxViewProps<BoxOf<'fraction'>>): ReactElement {
  const { fontSize } = appearance;
  const marginHorizontal = (FRACTION_MARGIN + FRACTION_OVERHANG) * fontSize;
  const barStyle = {
    height: PixelRatio.roundToNearestPixel(RULE_THICKNESS * fontSize),
    marginTop: box.numeratorGap * fontSize,
    marginBottom: DENOMINATOR_GAP * fontSize,
    marginHorizontal: -FRACTION_OVERHANG * fontSize,
    backgroundColor: getBoxColor(box, appearance),
  };
  return (
    <View style={[styles.fraction, { marginTop: top, marginHorizontal }]}>
      <RowView row={box.numerator} appearance={appearance} />
      <View style={[styles.fractionBar, barStyle]} />
      <RowView row={box.denominator} appearance={appearance} />
    </View>
  );
}

function SymbolView({ box, top, appearance }: BoxViewProps<BoxOf<'delimiter' | 'radical'>>): ReactElement {
  const fontSize = appearance.fontSize * box.scale;
  const width = box.width / box.scale;
  const height = (box.ascent + box.descent) / box.scale;
  const path =
    box.kind === 'radical' ? buildRadicalPath(width, height) : buildDelimiterPath(box.glyph, width, height);
  return (
    <Svg
      // The native view truncates a fractional size.
      width={Math.round(width * fontSize)}
      height={Math.round(height * fontSize)}
      viewBox={`0 0 ${width} ${height}`}
      preserveAspectRatio="none"
      style={{ marginTop: top }}
    >
      <Path d={path} fill={getBoxColor(box, appearance)} />
    </Svg>
  );
}

function RadicalView({ box, top, appearance }: BoxViewProps<BoxOf<'radical'>>): ReactElement {
  const radicandOffset = {
    top: top + (box.ascent - box.radicand.ascent) * appearance.fontSize,
    left: RADICAL_SIGN_WIDTH * box.scale * appearance.fontSize,
  };
  return (
    <View>
      <SymbolView box={box} top={top} appearance={appearance} />
      <View style={[styles.radicand, radicandOffset]}>
        <RowView row={box.radicand} appearance={appearance} />
      </View>
    </View>
  );
}

function BoxView({ box, ...viewProps }: BoxViewProps): ReactElement {
  switch (box.kind) {
    case 'text':
      return <TextBoxView box={box} {...viewProps} />;
    case 'fraction':
      return <FractionView box={box} {...viewProps} />;
    case 'radical':
      return <RadicalView box={box} {...viewProps} />;
    case 'delimiter':
      return <SymbolView box={box} {...viewProps} />;
  }
}

/** Draws the boxes of `row` on one baseline. Flexbox determines their widths. */
export function RowView({ row, appearance }: { row: Row; appearance: FormulaAppearance }): ReactElement {
  const boxViews = row.boxes.map((box, boxIndex) => (
    <BoxView
      key={boxIndex}
      box={box}
      top={(row.ascent - box.ascent) * appearance.fontSize}
      appearance={appearance}
    />
  ));
  return boxViews.length === 1 ? <>{boxViews}</> : <View style={styles.row}>{boxViews}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start' },
  fraction: { alignItems: 'center' },
  fractionBar: { alignSelf: 'stretch' },
  radicand: { position: 'absolute' },
});
