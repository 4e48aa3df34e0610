// Each write of a member is committed with one step of their budget, which names
// the one document that it pays for, and with a receipt.

function budgetAfter() {
  return getAfter(/databases/$(database)/documents/budgets/$(me())).data;
}

// The budget's own rule checks that the writer is a member.
function isPaidFor() {
  let budget = budgetAfter();
  return budget.spentAt == request.time && budget.spentOn == request.path;
}

match /budgets/{uid} {
  function spendsAfter(count, windowStart) {
    return stored('access', uid).hasProfile == true
      && hasExactly('count windowStart spentAt spentOn receipt')
      && incoming().count == count + 1
      && incoming().count <= LIMIT.writeBudget
      && incoming().windowStart == windowStart
      && incoming().spentAt == request.time
      && incoming().spentOn is path
      && incoming().receipt.matches('[A-Za-z0-9]{1,40}');
  }

  function renews() {
    return changesOnly('count windowStart')
      && incoming().count == 0
      && incoming().windowStart == request.time
      && hasPassed(resource.data.windowStart, LIMIT.writeBudgetWindowMs);
  }

  allow get: if isOwner(uid);
  allow create: if isOwner(uid) && spendsAfter(0, request.time);
  allow update: if isOwner(uid)
    && (spendsAfter(resource.data.count, resource.data.windowStart) || renews());
}

match /users/{uid}/receipts/{id} {
  allow get: if isSelf(uid);
  allow create: if isSelf(uid)
    && budgetAfter().spentAt == request.time
    && budgetAfter().receipt == id
    && incoming() == {'createdAt': request.time};
}
