import Camera from "lucide-react-native/icons/camera"
import Images from "lucide-react-native/icons/images"
import Paperclip from "lucide-react-native/icons/paperclip"

import type { IconComponent } from "@/components/ui/icon"
import type { AttachmentSource } from "@/services/attachments/pickers"

export const SOURCE_ICONS: Record<AttachmentSource, IconComponent> = {
  camera: Camera,
  gallery: Images,
  files: Paperclip,
}
