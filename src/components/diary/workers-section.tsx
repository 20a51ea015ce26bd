import { useState, type ReactElement } from "react"
import { useFieldArray, useWatch } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { AttendanceField } from "@/components/diary/attendance-field"
import type { DiaryFormHandle } from "@/components/diary/diary-form-types"
import { AddRow } from "@/components/form/add-row"
import { FormSection } from "@/components/form/form-section"
import { NumberField } from "@/components/form/number-field"
import { OptionPickerSheet } from "@/components/ui/option-picker-sheet"
import { saveCompany } from "@/database/repositories/company-repository"
import { sumWorkerCounts, type AttendanceFormValues } from "@/domain/diary/diary-form"
import { MAX_NAME_LENGTH } from "@/domain/limits"
import { isSameName } from "@/domain/search-text"
import { useCompanyOptions } from "@/hooks/companies/use-company-queries"
import { useProjectMutation } from "@/hooks/use-service-mutation"

export interface WorkersSectionProps {
  form: DiaryFormHandle
  projectId: string
}

export function WorkersSection({ form, projectId }: WorkersSectionProps): ReactElement {
  const { t } = useTranslation()
  const { control } = form
  const { fields, append, remove } = useFieldArray({ control, name: "attendances" })
  const attendances = useWatch({ control, name: "attendances" })
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const hasAttendances = attendances.length > 0

  function addAttendance(companyId: string, companyName: string): void {
    setIsPickerOpen(false)
    append({ companyId, companyName, workerCount: "1" }, { shouldFocus: false })
  }

  return (
    <FormSection title={t("diary.workforce")}>
      <View className="gap-2">
        {fields.map(({ id, companyName }, index) => (
          <AttendanceField
            key={id}
            form={form}
            index={index}
            companyName={companyName}
            onRemove={() => remove(index)}
          />
        ))}
        <AddRow label={t("diary.attendance.add")} onPress={() => setIsPickerOpen(true)} />
      </View>
      <NumberField
        control={control}
        name="workers"
        label={t("diary.workers")}
        isInteger
        placeholder={hasAttendances ? String(sumWorkerCounts(attendances)) : undefined}
        hint={hasAttendances ? t("diary.workersHint") : undefined}
      />
      {isPickerOpen && (
        <CompanySheet
          projectId={projectId}
          attendances={attendances}
          onSelect={addAttendance}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </FormSection>
  )
}

interface CompanySheetProps {
  projectId: string
  /** Their companies are not offered. */
  attendances: AttendanceFormValues[]
  onSelect: (companyId: string, companyName: string) => void
  onClose: () => void
}

function CompanySheet({
  projectId,
  attendances,
  onSelect,
  onClose,
}: CompanySheetProps): ReactElement {
  const { t } = useTranslation()
  const { rows: companies, paging } = useCompanyOptions(projectId, null)
  const creation = useProjectMutation(
    projectId,
    (transaction, name: string) =>
      saveCompany(transaction, null, { projectId, name, tradeId: null, address: null, note: null }),
    { onSuccess: (companyId, name) => onSelect(companyId, name) },
  )

  function handleSelect(companyId: string): void {
    const company = companies.find(({ id }) => id === companyId)
    if (company) onSelect(company.id, company.name)
  }

  function validateName(name: string): string | undefined {
    if (name.length > MAX_NAME_LENGTH) return t("common.errors.nameTooLong")
    const isAdded = attendances.some(({ companyName }) => isSameName(companyName, name))
    return isAdded ? t("diary.attendance.alreadyAdded") : undefined
  }

  return (
    <OptionPickerSheet
      isOpen
      title={t("companies.company")}
      options={companies
        .filter(({ id }) => !attendances.some(({ companyId }) => companyId === id))
        .map(({ id, name }) => ({ value: id, label: name }))}
      paging={paging}
      value={null}
      emptyMessage={t("diary.attendance.pickerEmpty")}
      creation={{ validateName, onCreate: creation.mutate }}
      onSelect={handleSelect}
      onClose={onClose}
    />
  )
}
