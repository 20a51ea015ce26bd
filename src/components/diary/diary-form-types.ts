import type { UseFormReturn } from "react-hook-form"

import type { DiaryFormOutput, DiaryFormValues } from "@/domain/diary/diary-form"

export type DiaryFormHandle = UseFormReturn<DiaryFormValues, unknown, DiaryFormOutput>
