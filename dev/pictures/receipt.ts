import { fillCanvas, fillPath, renderPhoto, strokePath } from "./canvas-drawing"

export interface ReceiptContent {
  issuerName: string
  issuerAddress: string
  heading: string
  dateText: string
  description: string
  /** The last row is the total. */
  amountRows: [label: string, amountText: string][]
}

/** Returns a JPEG of a printed sheet on a wooden table. */
export function renderReceipt(content: ReceiptContent): Promise<Blob> {
  return renderPhoto((context, { getInteger }) => {
    function drawText(
      text: string,
      font: string,
      y: number,
      textAlign: "left" | "right" = "left",
    ): void {
      Object.assign(context, { font: `${font} sans-serif`, fillStyle: "#26282c", textAlign })
      context.fillText(text, textAlign === "left" ? 170 : 810, y, 640)
    }

    fillCanvas(context, "#8a6844")
    for (let x = 0; x < 960; x += 6) {
      strokePath(
        context,
        `hsl(30 35% ${getInteger(33, 44)}%)`,
        5,
        `M${x} 0q${getInteger(-12, 12)} 640 0 1280`,
      )
    }
    context.rotate(0.018)
    fillPath(context, "#00000040", "M108 78H892V1202H108Z")
    fillPath(context, "#f7f6f1", "M100 65H880V1190H100Z")
    strokePath(context, "#0000000e", 3, "M100 440H880M100 815H880")

    drawText(content.issuerName, "bold 38px", 180)
    drawText(content.issuerAddress, "20px", 220)
    strokePath(context, "#2f4f6f", 5, "M170 250H810")
    drawText(content.dateText, "22px", 340, "right")
    drawText(content.heading, "bold 30px", 420)
    drawText(content.description, "23px", 510)
    strokePath(context, "#26282c", 1.5, "M170 465H810M170 540H810")
    for (const [rowIndex, [label, amountText]] of content.amountRows.entries()) {
      const font = rowIndex === content.amountRows.length - 1 ? "bold 28px" : "24px"
      drawText(label, font, 620 + rowIndex * 56)
      drawText(amountText, font, 620 + rowIndex * 56, "right")
    }
    strokePath(context, "#26282c", 1, "M170 1090H810")
    drawText(`${content.issuerName} · ${content.issuerAddress}`, "16px", 1122)
  }, "portrait")
}
