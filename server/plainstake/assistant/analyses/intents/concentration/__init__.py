"""How much depends on one company or sector, held directly and through funds."""
