import type { ReactElement, ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { ImportPreviewView } from "@/components/archive/import-preview-view"
import { SkippedFilesBanner } from "@/components/archive/skipped-files-banner"
import { TaskProgress } from "@/components/archive/task-progress"
import { Banner } from "@/components/ui/banner"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useToast } from "@/components/ui/toast"
import { useArchiveImport } from "@/hooks/archive/use-archive-import"
import type { SkippedFiles } from "@/services/archive/import-archive"

export interface ImportFlowProps {
  /** Renders the control that starts an import. */
  children: (pickArchive: () => void) => ReactNode
}

export function ImportFlow({ children }: ImportFlowProps): ReactElement {
  const { t } = useTranslation()
  const { showToast } = useToast()
  const { step, isCancelling, pickArchive, cancelImport } = useArchiveImport(({ projectCount }) =>
    showToast(t("archive.import.done", { count: projectCount }), "success"),
  )

  return (
    <>
      {children(pickArchive)}
      <Sheet
        isOpen={step !== null}
        title={t("archive.import.title")}
        isDismissible={step?.name !== "running"}
        onClose={cancelImport}
      >
        {step?.name === "running" && (
          <TaskProgress
            label={t("archive.import.running")}
            fraction={step.fraction}
            isCancelling={isCancelling}
            onCancel={cancelImport}
          />
        )}
        {step?.name === "preview" && (
          <ImportPreviewView preview={step.preview} onSelect={step.onSelect} />
        )}
        {step?.name === "skipped_files" && (
          <SkippedFilesPrompt
            skippedFiles={step.skippedFiles}
            onConfirm={step.onConfirm}
            onCancel={cancelImport}
          />
        )}
        {step?.name === "failed" && (
          <>
            <Banner
              tone="destructive"
              title={t("archive.import.failedTitle")}
              message={t(`archive.import.failures.${step.failure}`)}
            />
            {step.projectDirectory !== null && (
              <Text tone="muted">
                {t("archive.import.refusedProject", { directory: step.projectDirectory })}
              </Text>
            )}
            <Button label={t("archive.import.chooseAgain")} onPress={pickArchive} />
          </>
        )}
      </Sheet>
    </>
  )
}

interface SkippedFilesPromptProps {
  skippedFiles: SkippedFiles
  onConfirm: () => void
  onCancel: () => void
}

function SkippedFilesPrompt({
  skippedFiles: { paths, affectsReplacement },
  onConfirm,
  onCancel,
}: SkippedFilesPromptProps): ReactElement {
  const { t } = useTranslation()
  return (
    <>
      <SkippedFilesBanner
        tone={affectsReplacement ? "destructive" : "warning"}
        title={t("archive.import.skippedTitle", { count: paths.length })}
        message={t(
          affectsReplacement
            ? "archive.import.skippedMessageReplace"
            : "archive.import.skippedMessage",
        )}
        paths={paths}
      />
      <View className="gap-2">
        <Button
          variant={affectsReplacement ? "destructive" : "primary"}
          label={t(
            affectsReplacement ? "archive.import.replaceAnyway" : "archive.import.importRest",
          )}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={t("common.cancel")} onPress={onCancel} />
      </View>
    </>
  )
}
