import type { Company } from "@/domain/entities/company"
import { buildSearchTerms } from "@/domain/search-text"

/** Legal forms and conjunctions, which people leave out when they type a company's name. */
const OPTIONAL_WORD_PATTERN =
  /^(gmbh|mbh|gesmbh|ag|kg|kgaa|ohg|og|gbr|ug|haftungsbeschrae?nkt|ek|eg|se|co|ltd|limited|llc|inc|plc|sa|sas|sarl|srl|bv|nv|und|and)$/

/** Returns the words of `name` once per spelling of its umlauts. */
function listWordSequences(name: string): string[][] {
  return buildSearchTerms(name).map(
    (spelling) => spelling.replaceAll(".", "").match(/[\p{L}\p{N}]+/gu) ?? [],
  )
}

function listFullNameKeys(name: string): string[] {
  return listWordSequences(name).map((words) => words.join(""))
}

function listShortNameKeys(name: string): string[] {
  return listWordSequences(name).map((words) =>
    words.filter((word) => !OPTIONAL_WORD_PATTERN.test(word)).join(""),
  )
}

/**
 * Matches by name regardless of case, accents and punctuation, then also regardless of legal form.
 * Returns null when no company or more than one matches.
 */
export function findSellerCompany(
  sellerName: string,
  companies: readonly Company[],
): Company | null {
  for (const listKeys of [listFullNameKeys, listShortNameKeys]) {
    const sellerKeys = listKeys(sellerName).filter((key) => key !== "")
    const [match, secondMatch] = companies.filter((company) =>
      listKeys(company.name).some((key) => sellerKeys.includes(key)),
    )
    if (match) return secondMatch ? null : match
  }
  return null
}
