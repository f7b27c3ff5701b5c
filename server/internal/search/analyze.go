package search

import "pricehop/internal/search/analysis"

// A posting is a document number with the length class of its shortest title in
// the high bits. A bitmap of postings therefore lists short titles first, and
// those are the ones that a query describes most completely.
const (
	numberBits          = 28
	numberMask          = 1<<numberBits - 1
	wordsPerLengthClass = 2
	maxLengthClass      = 7
)

// headPrefix marks the additional term for a word that is a title's product type.
const headPrefix = "^"

// analyzedDocument is what a document contributes to search_postings and search_phrases.
type analyzedDocument struct {
	posting uint32
	terms   map[string]bool
	phrases map[string]bool
}

func analyzeDocument(source document) analyzedDocument {
	analyzed := analyzedDocument{terms: map[string]bool{}, phrases: map[string]bool{}}
	brands := source.parseBrands()
	for _, brand := range brands {
		analyzed.addText(brand)
	}
	lengthClass := maxLengthClass
	for index, text := range source.titles {
		title := newParsedTitle(analysis.Parse(text), source.languages[index], brands)
		analyzed.addText(title.Text)
		if title.hasHead {
			analyzed.terms[headPrefix+title.Word(title.head)] = true
		}
		lengthClass = min(lengthClass, title.Len()/wordsPerLengthClass)
	}
	analyzed.posting = uint32(lengthClass)<<numberBits | source.number
	return analyzed
}

func (a analyzedDocument) addText(text analysis.Text) {
	for _, term := range text.ListTerms() {
		a.terms[term] = true
	}
	for _, phrase := range text.ListPhrases() {
		a.phrases[phrase] = true
	}
}
