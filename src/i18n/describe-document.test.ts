import type { AttachmentDetails } from "@/domain/documents/attachment-details"
import { createI18n } from "@/i18n/create-i18n"
import { buildSharedFileStem } from "@/i18n/describe-document"
import { createFormatters } from "@/i18n/formatters"
import { createTestContext } from "@test/create-test-context"
import { createPhotoFixture } from "@test/fixtures/attachment-fixture"
import { createProjectFixture } from "@test/fixtures/project-fixture"

const NO_OWNER = {
  invoiceNumber: null,
  costTitle: null,
  defectNumber: null,
  defectTitle: null,
  diaryDate: null,
  diarySignedAt: null,
}

test.each<[Partial<AttachmentDetails>, string]>([
  [{}, "Photo 2027-03-15 (1)"],
  [{ title: 'Haus 3/4: "Süd"' }, "Haus 3 4 Süd"],
  [{ title: "???" }, "Photo"],
  [{ invoiceNumber: "R/2291" }, "Invoice R 2291 2027-03-15 (1)"],
  [{ defectNumber: 12, defectTitle: "Cracked screed" }, "Defect 12 Cracked screed 2027-03-15 (1)"],
])("a photo with %j is shared as %s", async (overrides, expectedFileStem) => {
  const context = await createTestContext()
  const photo = await createPhotoFixture(context, await createProjectFixture(context))

  const fileStem = buildSharedFileStem(
    { ...photo, ...NO_OWNER, ...overrides },
    createI18n("en").t,
    createFormatters("en-GB"),
  )

  expect(fileStem).toBe(expectedFileStem)
})
