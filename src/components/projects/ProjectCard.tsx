import { router } from "expo-router";
import { memo, useMemo, type ReactNode } from "react";
import { View } from "react-native";

import type { StoredRecord } from "../../api/database/storedRecord";
import { useLengthFormat } from "../../hooks/useAppStores";
import { formatRecentDate } from "../../utils/formatDate";
import { computeLayout } from "../../utils/geometry/computeLayout";
import type { Project } from "../../utils/project/schema";
import { formatCount, joinDetails } from "../../utils/text";
import { formatLengthWithUnit } from "../../utils/units/formatLength";
import { Thumbnail } from "../schematic/Thumbnail";
import { createStyleHook } from "../theme/theme";
import { RADII, SPACING } from "../theme/tokens";
import { AppText } from "../ui/AppText";
import { BlankLength, TOO_SHORT_TEXT } from "../ui/BlankLength";
import { IconAction } from "../ui/IconAction";
import { Touchable } from "../ui/Touchable";

interface Props {
  record: StoredRecord<Project>;
  onOpenMenu(record: StoredRecord<Project>): void;
}

export const ProjectCard = memo(function ProjectCard({ record, onOpenMenu }: Props): ReactNode {
  const styles = useStyles();
  const format = useLengthFormat();
  const { id, name, value: project } = record;
  const layout = useMemo(() => project && computeLayout(project), [project]);
  const detail = project
    ? joinDetails([project.material, formatCount(project.segments.length, "segment")])
    : "Damaged: this project cannot be read";
  const date = project && formatRecentDate(project.updatedAt, new Date());
  const blankLength =
    layout &&
    (layout.hasTooShortStraight
      ? TOO_SHORT_TEXT
      : `blank ${formatLengthWithUnit(layout.blankMm, format)}`);
  const openMenu = (): void => onOpenMenu(record);

  return (
    <View>
      <Touchable
        label={joinDetails([name, detail, blankLength, date])}
        onPress={project ? () => router.navigate(`/projects/${id}`) : openMenu}
        onLongPress={openMenu}
        style={styles.card}
      >
        <Thumbnail
          layout={layout}
          emptyIcon={project ? "plus" : "file-alert-outline"}
          width={92}
          height={88}
        />
        <View style={styles.texts}>
          <View>
            <AppText variant="subheading" numberOfLines={2} style={styles.name}>
              {name}
            </AppText>
            <AppText variant="secondary" color={project ? "onSurfaceVariant" : "error"}>
              {detail}
            </AppText>
          </View>
          <View style={styles.footer}>
            {layout && <BlankLength layout={layout} fontSize={22} color="onSurface" />}
            <AppText variant="caption" color="onSurfaceVariant">
              {date}
            </AppText>
          </View>
        </View>
      </Touchable>
      <View style={styles.menuButton}>
        <IconAction
          icon="dots-vertical"
          label={`Actions for ${name}`}
          color="onSurfaceVariant"
          onPress={openMenu}
        />
      </View>
    </View>
  );
});

const useStyles = createStyleHook((colors) => ({
  card: {
    marginBottom: 10,
    flexDirection: "row",
    gap: SPACING.md,
    padding: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  texts: { flex: 1, justifyContent: "space-between", gap: SPACING.xs, paddingVertical: SPACING.xs },
  name: { marginRight: 28 },
  footer: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACING.sm,
    marginRight: SPACING.xs,
  },
  menuButton: { position: "absolute", top: 2, right: 0 },
}));
