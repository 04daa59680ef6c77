import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';
import { Text } from '#components/atoms/Text';
import { gradeOf } from '#domain/inspections/scores';
import { toneOf } from '#themes/tones';
import { useStyles } from '#themes/useStyles';
import { plotTrend } from '#utils/scoreLine';
import { HEIGHT, stylesFor } from './ScoreLine.styles.js';

const Plot = ({ points, width }) => {
  const { t } = useTranslation();
  const { styles, theme } = useStyles(stylesFor);
  const { colors, tones } = theme;
  const { rules, path, dots } = plotTrend(points, { width, height: HEIGHT, locale: t('locale') });
  const label = (words, left, top, props) =>
    words !== false && (
      <Text
        centered
        variant="caption"
        color="quiet"
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { left, top }]}
        {...props}
      >
        {words}
      </Text>
    );

  return (
    <>
      <Svg width={width} height={HEIGHT}>
        {rules.map(({ x, y }) => (
          <Line key={y} x1={x} x2={width} y1={y} y2={y} stroke={colors.border} />
        ))}
        <Path d={path} fill="none" stroke={colors.primary} strokeWidth={2} strokeLinejoin="round" />
        {dots.map(({ x, y, score, value }) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={value ? 4.5 : 2.5}
            fill={tones[toneOf(gradeOf(score))].solid}
          />
        ))}
      </Svg>
      {rules.map(({ x, y, score }) => (
        <Fragment key={y}>{label(score, x / 2 - 4, y)}</Fragment>
      ))}
      {dots.map(({ x, y, value, date }) => (
        <Fragment key={x}>
          {label(value, x, y - 14, { strong: true, color: 'text' })}
          {label(date, x, HEIGHT - 8)}
        </Fragment>
      ))}
    </>
  );
};

/** A trend's scores as a line, as wide as its parent. */
export const ScoreLine = ({ points, label }) => {
  const { styles } = useStyles(stylesFor);
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${points.map(({ score }) => `${score}%`).join(', ')}`}
      style={styles.frame}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && <Plot points={points} width={width} />}
    </View>
  );
};
