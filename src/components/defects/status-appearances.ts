import Check from "lucide-react-native/icons/check"
import CheckCheck from "lucide-react-native/icons/check-check"
import Flag from "lucide-react-native/icons/flag"
import Wrench from "lucide-react-native/icons/wrench"

import type { BadgeTone } from "@/components/ui/badge"
import type { IconComponent } from "@/components/ui/icon"
import type { DefectStatus } from "@/domain/entities/defect"

export interface DefectAppearance {
  icon: IconComponent
  tone: BadgeTone
}

export const STATUS_APPEARANCES: Record<DefectStatus, DefectAppearance> = {
  open: { icon: Flag, tone: "warning" },
  in_progress: { icon: Wrench, tone: "info" },
  fixed: { icon: Check, tone: "success" },
  accepted: { icon: CheckCheck, tone: "muted" },
}
