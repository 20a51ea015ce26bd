@import "tailwindcss";
@import "uniwind";

@theme {
  /* On a phone each weight is its own family, so `font-bold` selects a family, not a weight. */
  --font-weight-*: initial;
  --font-normal: "Inter_400Regular";
  --font-medium: "Inter_500Medium";
  --font-semibold: "Inter_600SemiBold";
  --font-bold: "Inter_700Bold";

  --text-3xl: 32px;
  --text-3xl--line-height: 40px;
  --text-lg--line-height: 24px;
  --text-base--line-height: 22px;

  --radius-xl: 14px;
  --radius-3xl: 24px;
}

@layer theme {
  :root {
    @variant light {
      --color-background: #ffffff;
      --color-card: #ffffff;
      --color-foreground: #0a0a0a;
      --color-primary: #171717;
      --color-primary-foreground: #fafafa;
      --color-muted: #f5f5f5;
      --color-muted-foreground: #525252;
      --color-raised: #ffffff;
      --color-border: #e5e5e5;
      --color-input: #8a8a8a;
      --color-backdrop: #00000066;
      --color-success: #166534;
      --color-success-fill: #def6e7;
      --color-warning: #92400e;
      --color-warning-fill: #fef0da;
      --color-info: #1e40af;
      --color-info-fill: #e2ecfe;
      --color-destructive: #991b1b;
      --color-destructive-fill: #fde3e3;
    }

    @variant dark {
      --color-background: #121212;
      --color-card: #1c1c1c;
      --color-foreground: #fafafa;
      --color-primary: #f5f5f5;
      --color-primary-foreground: #171717;
      --color-muted: #2a2a2a;
      --color-muted-foreground: #b3b3b3;
      --color-raised: #404040;
      --color-border: #ffffff26;
      --color-input: #737373;
      --color-backdrop: #000000a6;
      --color-success: #22c55e;
      --color-success-fill: #22c55e26;
      --color-warning: #f59e0b;
      --color-warning-fill: #f59e0b26;
      --color-info: #60a5fa;
      --color-info-fill: #60a5fa26;
      --color-destructive: #f87171;
      --color-destructive-fill: #f8717126;
    }
  }
}
