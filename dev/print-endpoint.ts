/** Accepts a POST of an HTML document and responds with its PDF. */
export const PRINT_ENDPOINT_PATH = "/print-pdf"

export const PRINT_CONTENT_TYPE = "text/html"
