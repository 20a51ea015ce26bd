import { cva, type VariantProps } from "class-variance-authority"
import type { ReactElement } from "react"
import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"
import { twMerge } from "tailwind-merge"

const getTextClassName = cva("", {
  variants: {
    variant: {
      headline: "font-bold text-3xl",
      title: "font-bold text-lg",
      strong: "font-semibold text-base",
      body: "font-normal text-base",
      label: "font-medium text-sm",
      secondary: "font-normal text-sm",
      caption: "font-normal text-xs",
      overline: "font-semibold text-xs tracking-[0.6px] uppercase",
    },
    tone: {
      default: "text-foreground",
      muted: "text-muted-foreground",
      inverted: "text-primary-foreground",
      success: "text-success",
      warning: "text-warning",
      info: "text-info",
      destructive: "text-destructive",
    },
    isTabular: { true: "tabular-nums" },
  },
  defaultVariants: { variant: "body", tone: "default" },
})

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClassName> {}

export type Tone = NonNullable<TextProps["tone"]>

export function Text({ variant, tone, isTabular, className, ...props }: TextProps): ReactElement {
  return (
    <NativeText
      className={twMerge(getTextClassName({ variant, tone, isTabular }), className)}
      {...props}
    />
  )
}
