import { View } from 'react-native';
import { tv } from 'tailwind-variants';
import { AppText } from './AppText';

/** The share of the row that is split equally. The rest goes to columns with longer text. */
const EQUAL_WIDTH_PERCENT = 90;

const getStatRowClasses = tv({
  slots: { root: '', column: 'max-w-full grow items-center gap-0.5 border-l px-0.5' },
  variants: {
    isOnSky: {
      true: { root: 'rounded-[20px] bg-[#14123a99] px-1 py-3', column: 'border-[#ffffff40]' },
      false: { column: 'border-separator' },
    },
  },
});

export interface Stat {
  label: string;
  value: string;
}

interface StatRowProps {
  stats: readonly Stat[];
  /** White text on a translucent panel. */
  isOnSky?: boolean;
}

export function StatRow({ stats, isOnSky = false }: StatRowProps) {
  const classes = getStatRowClasses({ isOnSky });
  return (
    <View className={classes.root()}>
      <View className="overflow-hidden">
        {/* Columns wrap at large text sizes. The negative margin clips the first border of each line. */}
        <View className="-ml-px flex-row flex-wrap gap-y-3">
          {stats.map(({ label, value }) => (
            <View
              key={label}
              accessible
              role="group"
              aria-label={`${label}: ${value}`}
              className={classes.column()}
              style={{ minWidth: `${EQUAL_WIDTH_PERCENT / stats.length}%` }}
            >
              <AppText
                variant="title"
                tone={isOnSky ? 'inverse' : 'default'}
                className="text-center text-lg tracking-tight xs:text-xl"
              >
                {value}
              </AppText>
              <AppText
                variant="footnote"
                tone={isOnSky ? 'inverse' : 'muted'}
                className="text-center xs:text-sm"
              >
                {label}
              </AppText>
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}
