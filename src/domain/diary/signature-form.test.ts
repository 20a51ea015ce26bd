import { signatureFormSchema } from "@/domain/diary/signature-form"

test.each([
  ["an empty pad", []],
  ["a single tap", [[{ x: 0.5, y: 0.5 }]]],
])("%s is not a signature", (_description, signature) => {
  const { error } = signatureFormSchema.safeParse({ signerName: "Anna Berger", signature })

  expect(error?.issues).toMatchObject([{ message: "diary.errors.signatureRequired" }])
})
