import type { BadgeTone } from "@/components/ui/badge"
import type { ColorToken } from "@/components/ui/use-theme-color"
import type { PhaseStatus } from "@/domain/schedule/phase-status"

export const BADGE_TONE_BY_STATUS: Record<PhaseStatus, BadgeTone> = {
  planned: "muted",
  running: "info",
  late: "destructive",
  done: "success",
}

export const BAR_COLORS_BY_STATUS: Record<
  PhaseStatus,
  { progress: ColorToken; track: ColorToken }
> = {
  planned: { progress: "input", track: "muted" },
  running: { progress: "info", track: "info-fill" },
  late: { progress: "destructive", track: "destructive-fill" },
  done: { progress: "success", track: "success-fill" },
}
