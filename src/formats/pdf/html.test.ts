import { html } from "@/formats/pdf/html"

test("an interpolated string is escaped", () => {
  expect(String(html`<b>${'<img src="x"> & more'}</b>`)).toBe(
    "<b>&lt;img src=&quot;x&quot;&gt; &amp; more</b>",
  )
})

test("nested markup is not escaped twice", () => {
  const items = ["a&b", "c"].map((text) => html`<i>${text}</i>`)

  expect(String(html`<b>${items}</b>`)).toBe("<b><i>a&amp;b</i><i>c</i></b>")
})
